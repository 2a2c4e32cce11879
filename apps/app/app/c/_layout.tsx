// With a stack here, the router takes each community for a screen of its own.
export { ScreenStack as default } from '@/shell/screen-stack';
