/* What viewer/build.mjs writes, so that types can be checked before it has run. */

declare module '*/viewer/dist/page.json' {
  const page: { html: string };
  export default page;
}

declare module '*/viewer/dist/assets.json' {
  const assets: Record<string, string>;
  export default assets;
}
