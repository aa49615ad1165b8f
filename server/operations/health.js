export async function checkHealth({store}) {
  await store.checkConnection();
  return {status: 'ok'};
}
