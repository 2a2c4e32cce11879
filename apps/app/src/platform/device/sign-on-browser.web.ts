import type * as Native from './sign-on-browser';

const KEY = 'rollbook.sign-on';

/** The tab itself goes there and back, so nothing depends on a pop-up. */
export const signOnBrowser: typeof Native.signOnBrowser = {
  departure: { returnTo: 'web' },

  leaveFor(url, note) {
    sessionStorage.setItem(KEY, note);
    return Promise.resolve(location.assign(url));
  },

  takeNote() {
    const note = sessionStorage.getItem(KEY);
    sessionStorage.removeItem(KEY);
    return Promise.resolve(note);
  },
};
