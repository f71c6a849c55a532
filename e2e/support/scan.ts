import type { App } from './app';
import { putBeforeCamera } from './camera';
import { labelPhoto, type Label } from './label-picture';
import { expect } from './test';

export async function openNewProduct(app: App) {
  await app.start();
  await app.openTab('Products');
  await app.tap('Add product');
}

export async function showToCamera(app: App, label: Label) {
  putBeforeCamera(labelPhoto(label));
  await app.page.context().grantPermissions(['camera']);
}

/** On the product form: photographs the label, and waits for the recogniser. */
export async function scan(app: App, label: Label) {
  await showToCamera(app, label);
  await app.tap('Scan label', 'Take photo');
  await expect(app.button('Take again').or(app.page.getByRole('alert'))).toBeVisible({ timeout: 60_000 });
}
