import './browser.css';
import type { ReactElement } from 'react';

import type { WindowInfo } from '../../../src/platform/accessibility';
import { BLANK_PAGE } from '../../stand-ins/browsers';
import type { PreviewSession } from '../session';

const BOOKMARKS = ['news.test', 'shop.test', 'example-bad.test', 'malware.test', 'gambling.test'];

interface BrowserProps {
  session: PreviewSession;
  window: WindowInfo;
}

/** A browser that requests nothing: each page only names its address. */
export function Browser({ session, window }: BrowserProps): ReactElement {
  const { browsers } = session.device;
  const packageName = window.packageName ?? '';
  const address = browsers.readAddress(packageName);
  return (
    <div className="browser">
      <input
        key={address}
        aria-label="Address bar"
        placeholder="Search or type URL"
        defaultValue={address}
        onKeyDown={({ key, currentTarget }) => {
          if (key === 'Enter') {
            browsers.visit(currentTarget.value, packageName);
          }
        }}
      />
      <h1>{address === '' || address === BLANK_PAGE ? 'New tab' : `Welcome to ${address}`}</h1>
      {BOOKMARKS.map((bookmark) => (
        <button key={bookmark} onClick={() => browsers.visit(bookmark, packageName)}>
          {bookmark}
        </button>
      ))}
    </div>
  );
}
