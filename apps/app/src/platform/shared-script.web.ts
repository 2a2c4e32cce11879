import 'expo';

// Metro puts every module that two routes share into one script. This has it loaded before any route's own.

declare global {
  var __loadBundleAsync: (path: string) => Promise<void>;
}

const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-script"]')?.content;
const load = globalThis.__loadBundleAsync;

if (shared)
  globalThis.__loadBundleAsync = async (path) => {
    const meanwhile = { rel: 'preload', as: 'script', href: path };
    document.head.append(Object.assign(document.createElement('link'), meanwhile));
    await load(shared);
    await load(path);
  };
