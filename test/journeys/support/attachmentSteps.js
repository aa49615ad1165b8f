export async function attachFile(app, source, file) {
  const chooserOpened = app.page.waitForEvent('filechooser');
  await app.tapButton('Attach a photo or PDF');
  await app.tapButton(source);
  await (await chooserOpened).setFiles(file);
}
