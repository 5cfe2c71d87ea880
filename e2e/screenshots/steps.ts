import { expect, type Page } from '@playwright/test';

import {
  chooseFile as chooseFileInPicker,
  fillFields,
  setOnline,
} from '../support/steps';

/** A string or a pattern presses the first button with that name. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

type Role = Parameters<Page['getByRole']>[0];

export function pressRole(role: Role, name: string | RegExp) {
  return (page: Page) =>
    page.getByRole(role, { name, exact: true }).first().click();
}

export function openTab(name: string): Step {
  return pressRole('tab', new RegExp(name));
}

export function fillForm(values: Record<string, string>): Step {
  return page => fillFields(page, values);
}

export function waitForText(text: string | RegExp): Step {
  return page =>
    expect(page.getByText(text).filter({ visible: true })).not.toHaveCount(0);
}

export function enterSearch(text: string): Step {
  return page => page.getByRole('searchbox').fill(text);
}

/** Presses the button that opens a file dialog, and chooses `filePath`. */
export function chooseFile(buttonName: string, filePath: string): Step {
  return page => chooseFileInPicker(page, buttonName, filePath);
}

/** Answers every later request to `url` with an error, without the server. */
export function forceError(url: string, status: number, code: string): Step {
  return page =>
    page.route(url, route => route.fulfill({ status, json: { code } }));
}

export function goOffline(page: Page): Promise<void> {
  return setOnline(page, false);
}

export function runStep(page: Page, step: Step): Promise<unknown> {
  return (typeof step === 'function' ? step : pressRole('button', step))(page);
}
