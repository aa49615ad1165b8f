import assert from 'node:assert/strict';
import {it} from 'node:test';
import Color from 'color';
import fc from 'fast-check';
import {getBrandPalette, getReadableShade} from './brand.js';

const checkColors = assertColor =>
  fc.assert(
    fc.property(fc.integer({min: 0, max: 0xffffff}), value =>
      assertColor(Color(value).hex()),
    ),
    {
      seed: 20,
      numRuns: 500,
      examples: [[0], [0xffffff], [0x777777], [0xffff00]],
    },
  );

const assertReadable = (color, background) =>
  assert.ok(
    Color(color).contrast(Color(background)) >= 4.5,
    `${color} on ${background}`,
  );

it('keeps text readable on any brand colour', () =>
  checkColors(brandColor =>
    assertReadable(getBrandPalette({brandColor}).onFill, brandColor),
  ));

it('keeps a title in any brand colour readable on paper', () =>
  checkColors(brandColor =>
    assertReadable(getBrandPalette({brandColor}).title, '#FFFFFF'),
  ));

it('lightens any colour enough for a dark page', () =>
  checkColors(color =>
    assertReadable(getReadableShade(color, '#1E293B'), '#1E293B'),
  ));

it('leaves a readable colour as it is', () =>
  assert.equal(getBrandPalette({brandColor: '#0F766E'}).title, '#0F766E'));
