/** The build of sql.js that embeds its WebAssembly, and so loads alike in Jest and in a browser. */
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
