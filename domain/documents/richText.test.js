import assert from 'node:assert/strict';
import {it} from 'node:test';
import {parseLinkAddress} from './richText.js';

for (const [text, expected] of [
  ['firm.example/work?id=1', 'https://firm.example/work?id=1'],
  ['http://www.firm.example:8080', 'http://www.firm.example:8080'],
  ['firm.example/@asha', 'https://firm.example/@asha'],
  ['asha.rao@firm.example', 'mailto:asha.rao@firm.example'],
  ['mailto:asha@firm.example', 'mailto:asha@firm.example'],
  ['our website', null],
  ['file:///report.pdf', null],
]) {
  it(`parses the link address ${text} as ${expected}`, () => {
    assert.equal(parseLinkAddress(text), expected);
  });
}
