declare module 'pdfmake/build/vfs_fonts' {
  /** Each face as base64. */
  const faces: Record<'Roboto-Regular.ttf' | 'Roboto-Medium.ttf', string>;
  export default faces;
}
