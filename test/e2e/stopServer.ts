export default async function stopServer() {
  await Reflect.get(globalThis, 'previewServer').close();
}
