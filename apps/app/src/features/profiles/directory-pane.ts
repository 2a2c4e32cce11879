// The screen itself is in the shared script. `import()` fetches that only for a module with a script of its own.
export { default } from './directory-screen';
