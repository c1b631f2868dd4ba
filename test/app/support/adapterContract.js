// A contract runs in three Jest projects: on the native adapter over the iOS and the Android doubles, and on the
// preview's adapter in Chromium. A browser adapter is called remotely, so a contract awaits every call.
import { act, render } from '@testing-library/react-native';
import { createElement, createRef } from 'react';
import { importPackage } from './nodeRealm.js';
import { createRemoteLink } from './remoteCalls.js';

const isBrowser = Boolean(globalThis.IS_BROWSER_PROJECT);
let page;
let pageExports;

if (isBrowser) {
  let browser;
  beforeAll(async () => {
    const { chromium } = await importPackage('@playwright/test');
    browser = await chromium.connect(process.env.BROWSER_ENDPOINT);
    page = await browser.newPage();
    const link = createRemoteLink((...call) =>
      page.evaluate(`receiveCall(...${JSON.stringify(call)})`),
    );
    await page.exposeFunction('sendCall', link.receiveCall);
    await page.goto(process.env.ADAPTER_PAGE_URL);
    pageExports = link.decodeValue(await page.evaluate('encodedExports'));
  });
  afterAll(() => browser.close());
}

function loadNativeAdapter(name) {
  const moduleExports = require(`../../../src/adapters/${name}`);
  return moduleExports[name] ?? moduleExports.default;
}

export const adapters = new Proxy(
  {},
  {
    get: (target, name) =>
      isBrowser ? pageExports[name] : loadNativeAdapter(name),
  },
);

/** Renders a component adapter and resolves the value of its `ref`. */
export async function renderAdapter(name, props) {
  if (isBrowser) {
    return pageExports.renderAdapter(name, props);
  }
  const ref = createRef();
  render(createElement(adapters[name], { ...props, ref }));
  await act(async () => {});
  return ref.current;
}

export const getPage = () => page;

/** A driver plays the user and the system behind an adapter. */
export const selectDriver = drivers =>
  isBrowser ? drivers.browser : drivers.native;

/** Declares a test of behaviour that a browser has no counterpart for. */
export const testNative = isBrowser ? () => {} : test;
