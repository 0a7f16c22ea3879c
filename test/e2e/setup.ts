import { serveApp } from '../support/app';

export default async function setUp() {
  const { url, close } = await serveApp();
  process.env.APP_URL = url;
  return close;
}
