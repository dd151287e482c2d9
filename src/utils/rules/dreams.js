import { isVisible } from '../text';

export const HORIZONS = ['short', 'long', 'lifetime'];
export const MAX_LINKS = 20;

const WEB_ADDRESS = /^https?:\/\/(?:[^\s/?#@\\]*@)?([^\s/?#@:\\[\]]+|\[[\da-f:]+\])(?::\d+)?(?:[/?#]\S*)?$/i;

/** The host of an http(s) address, or null for anything else. */
export const hostOf = (url) => WEB_ADDRESS.exec(url)?.[1].toLowerCase() ?? null;

export const linkLabel = ({ label, url }) => (isVisible(label) ? label : hostOf(url));
