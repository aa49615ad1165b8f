import {readFile} from 'node:fs/promises';

export async function uploadFile(actor, name) {
  const bytes = await readFile(new URL(name, import.meta.url));
  return actor.callRoute('post /media', {file: {name, bytes}});
}
