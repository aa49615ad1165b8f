export function sendJson(response, result) {
  if (result === undefined || result === null) {
    response.status(204).end();
  } else {
    response.json(result);
  }
}

export function sendFile(response, {name, contentType, bytes}) {
  if (name) {
    response.attachment(name);
  }
  response.type(contentType).send(Buffer.from(bytes));
}
