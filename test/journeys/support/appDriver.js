import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import _ from 'lodash';
import {PASSWORD} from '../../support/accounts.js';

const startsWith = text => new RegExp(`^${_.escapeRegExp(text)}`);

/** Drives the app as a user does. Screens lower in the stack stay mounted, so locators keep only what is visible. */
export function createAppDriver(page, server) {
  const app = {
    page,

    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),

    getField: label =>
      page.getByLabel(label, {exact: true}).filter({visible: true}),

    getButton: name => page.getByRole('button', {name, exact: true}),

    tapButton: name => app.getButton(name).click(),

    tapDialogButton: name =>
      page.getByRole('dialog').getByRole('button', {name, exact: true}).click(),

    tapTab: name => page.getByRole('tab', {name}).click(),

    tapFilter: name =>
      page.getByRole('radio', {name: startsWith(name)}).click(),

    searchList: query => page.getByRole('searchbox').fill(query),

    tapText: text => app.getText(text).first().click(),

    fillField: (label, value) => app.getField(label).fill(value),

    expectText: text => expect(app.getText(text).first()).toBeVisible(),

    async chooseOption(label, option) {
      await page.getByRole('button', {name: startsWith(`${label}:`)}).click();
      const sheet = page.getByRole('dialog').last();
      await sheet.getByRole('radio').first().waitFor();
      if (await sheet.getByRole('searchbox').isVisible()) {
        await sheet.getByRole('searchbox').fill(option);
      }
      await sheet.getByRole('radio', {name: option}).first().click();
    },

    /** Saves past the sheet of someone else's changes, once it shows `text`. */
    async saveWithChange(text) {
      await expect(page.getByRole('dialog').last()).toContainText(text);
      await app.tapDialogButton('Save');
    },

    async openMenuEntry(label) {
      await app.tapButton('Open menu');
      await page
        .getByRole('dialog')
        .getByRole('button', {name: startsWith(label)})
        .click();
    },

    openApp: () => page.goto(`${server.previewUrl}/app.html`),

    async signIn({email, password = PASSWORD}) {
      await app.openApp();
      await app.fillField('E-mail', email);
      await app.fillField('Password', password);
      await app.tapButton('Sign in');
    },

    /** Sets the clocks of both the server and the device. */
    async setTime(instant) {
      server.clock.setTime(instant);
      await page.clock.setSystemTime(instant);
    },

    setOffline: isOffline =>
      page.evaluate(value => window.setSwitch('offline', value), isOffline),

    readLastShared: async () =>
      (await page.waitForFunction(() => window.lastShared)).jsonValue(),

    /** Returns how many taps `runSteps` makes. A key press counts too, unless it is part of a number. */
    async countTaps(runSteps) {
      const counter = await page.evaluateHandle(() => {
        const state = {tapCount: 0};
        const countEvent = ({key}) => {
          state.tapCount += /^[\d.]$/.test(key) ? 0 : 1;
        };
        window.addEventListener('pointerdown', countEvent, {capture: true});
        window.addEventListener('keydown', countEvent, {capture: true});
        return state;
      });
      await runSteps();
      return (await counter.jsonValue()).tapCount;
    },

    async findAxeViolations() {
      const {violations} = await new AxeBuilder({page})
        .exclude('iframe')
        // Neither opens a second page for frames nor describes the nodes that pass.
        .setLegacyMode()
        .options({resultTypes: ['violations']})
        .analyze();
      return violations
        .filter(({impact}) => ['serious', 'critical'].includes(impact))
        .map(({id, nodes}) => ({id, html: _.map(nodes, 'html')}));
    },

    async expectAccessible() {
      expect(await app.findAxeViolations()).toEqual([]);
    },
  };
  return app;
}
