import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createSpecimenPdf, createSpecimenPhoto, padFile } from '../dev/specimens';
import {
  chooseFile,
  confirmAction,
  fillFields,
  findButton,
  findRow,
  findText,
  listStoredFiles,
  openTab,
  pressDialogButton,
  signIn,
  waitForServiceWorker,
} from './support/actions';
import { test } from './support/fixtures';

const photo = padFile(await createSpecimenPhoto('PAN', 2400), 2 * 1024 * 1024);
const pdf = await createSpecimenPdf('Loan');
let driver;
test.beforeEach(async ({ server }) => {
  driver = await server.createUser({ name: 'Driver One' });
});

async function uploadPhoto(page, content = photo) {
  await chooseFile(page, 'Gallery', 'pan.jpg', content);
  await pressDialogButton(page, 'Send');
}

async function expectImageShown(page) {
  await expect
    .poll(() =>
      page
        .getByRole('img', { name: 'Photo of the document' })
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(1000);
}

async function expectPdfDrawn(page) {
  const hasRedText = (canvas) =>
    canvas.getContext('2d').getImageData(0, 0, canvas.width, 400).data.includes(0xb9);
  await expect
    .poll(() => page.getByRole('img', { name: 'Page 1' }).evaluate(hasRedText))
    .toBe(true);
}

async function expectDamagedPdfRefused(page, pickerLabel, submitLabel) {
  await chooseFile(page, pickerLabel, 'damaged.pdf', pdf.subarray(0, 200));
  await expect(page.getByText('This file is damaged')).toBeVisible();
  await expect(findButton(page, submitLabel)).toBeDisabled();
  await pressDialogButton(page, 'Cancel');
}

async function downloadNewestFile() {
  const [{ id }] = (await driver.get('/documents')).body.items;
  return (await driver.get(`/documents/${id}/file`)).body;
}

test('a 2 MB JPG uploads as PAN and opens in the viewer, later also offline', async ({
  openApp,
}) => {
  const page = await openApp(driver, 'documents');
  await expect(findText(page, 'Not uploaded')).toHaveCount(6);
  await findRow(page, 'PAN card').click();
  await uploadPhoto(page);
  for (const isOffline of [false, true]) {
    await page.context().setOffline(isOffline);
    await findRow(page, 'Uploaded').click();
    await expectImageShown(page);
    await findButton(page, 'Back').click();
  }
  await findButton(page, 'Back').click();
  await expect(findRow(page, 'PAN card')).toContainText('Uploaded');

  expect(await listStoredFiles(page)).toHaveLength(1);
  await openTab(page, 'Settings');
  await confirmAction(page, 'Sign out');
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test('a 12 MB PDF and files of the wrong type are refused, and nothing is saved', async ({
  server,
  openApp,
}) => {
  const page = await openApp(driver, 'document/pan');
  for (const [button, name, content, message] of [
    ['Gallery', 'page.jpg', Buffer.from('<html>'), 'cannot be used'],
    ['PDF', 'large.pdf', padFile(pdf, 12 * 1024 * 1024), 'larger than 10 MB'],
    ['PDF', 'photo.pdf', photo, 'cannot be used'],
  ]) {
    await chooseFile(page, button, name, content);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expectDamagedPdfRefused(page, 'PDF', 'Send');
  expect([await server.listFilePaths(), await listStoredFiles(page)]).toEqual([[], []]);
});

test('staff reject a PAN as blurred, the next document opens, and the driver uploads again', async ({
  server,
  openApp,
}) => {
  for (const docType of ['pan', 'photo']) await driver.uploadFile('/documents', photo, { docType });
  const office = await openApp(server.staff);
  await findRow(office, 'PAN card').click();
  await expect(findText(office, 'Under review')).toBeVisible();
  await expectImageShown(office);
  await confirmAction(office, 'Reject');
  await expect(office.getByRole('alert')).toContainText('Give a reason');
  await office.getByRole('textbox').fill('blurred');
  await pressDialogButton(office, 'Reject');
  await expect(office.getByRole('heading', { name: 'Driver photo' })).toBeVisible();
  await findButton(office, 'Approve').click();
  await expect(findText(office, 'Nothing is waiting')).toBeVisible();
  expect(await listStoredFiles(office)).toEqual([]);
  expect(await office.evaluate(() => JSON.stringify(localStorage))).not.toContain(driver.phone);

  const page = await openApp(driver, 'documents');
  await expect(findText(page, '1 of 6 approved')).toBeVisible();
  await findRow(page, 'Rejected').click();
  await expect(page.getByRole('alert')).toContainText('Rejected: blurred');
  await uploadPhoto(page);
  await expect(findText(page, 'Uploaded')).toBeVisible();
  await confirmAction(page, 'Delete file');
  await expect(findButton(page.getByRole('main'), 'Delete file')).toHaveCount(1);
});

test('a sideways photo with GPS EXIF, queued offline, survives a restart and arrives once, upright and clean', async ({
  openApp,
}) => {
  const sidewaysPixels = await sharp(photo).rotate(-90).toBuffer();
  const sidewaysPhoto = await sharp(sidewaysPixels)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 36/1 0/1' } })
    .toBuffer();
  const page = await openApp(driver, 'document/pan', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await uploadPhoto(page, sidewaysPhoto);
  await expect(findText(page, 'Queued')).toBeVisible();
  await page.reload();
  await findRow(page, 'Queued').click();
  await expectImageShown(page);
  await findButton(page, 'Back').click();
  await page.context().setOffline(false);
  await expect(findText(page, 'Uploaded')).toBeVisible();

  const { items } = (await driver.get('/documents')).body;
  expect(items).toHaveLength(1);
  const received = (await driver.get(`/documents/${items[0].id}/file`)).body;
  const { width, height, exif } = await sharp(received).metadata();
  expect({ width, height, exif }).toEqual({ width: 2000, height: 1500, exif: undefined });
  const [expectedPixels, receivedPixels] = await Promise.all(
    [photo, received].map((image) => sharp(image).resize(16).raw().toBuffer()),
  );
  expect(
    Math.max(
      ...Array.from(receivedPixels, (value, index) => Math.abs(value - expectedPixels[index])),
    ),
  ).toBeLessThan(12);
});

test('a locked PDF asks for its password, and a damaged one shows a message', async ({
  openApp,
}) => {
  await driver.uploadFile('/documents', await createSpecimenPdf('Aadhaar', 'DEMO1990'), {
    docType: 'aadhaar',
  });
  await driver.uploadFile('/documents', '%PDF-1.4 damaged', { docType: 'pan' });
  const page = await openApp(driver, 'document/aadhaar');
  await findRow(page, 'PDF file').click();
  await fillFields(page, { Password: 'wrong' });
  await findButton(page, 'Open PDF').click();
  await expect(findText(page, 'Password incorrect')).toBeVisible();
  await fillFields(page, { Password: 'DEMO1990' });
  await findButton(page, 'Open PDF').click();
  await expectPdfDrawn(page);
  await page.goto('document/pan');
  await findRow(page, 'PDF file').click();
  await expect(page.getByText('This file is damaged')).toBeVisible();
});

test('staff create, send and sign an agreement, and the driver opens its PDF', async ({
  server,
  openApp,
}) => {
  const office = await openApp(server.staff, `driver/${driver.id}`);
  await openTab(office, 'Agreements');
  await findButton(office, 'New agreement').click();
  await fillFields(office, { Title: 'Vehicle loan' });
  await pressDialogButton(office, 'Save');
  await findButton(office, 'Mark sent').click();
  await expectDamagedPdfRefused(office, 'Upload signed PDF', 'Mark signed');
  await chooseFile(office, 'Upload signed PDF', 'loan.pdf', pdf);
  for (const [date, expectedMessage] of [
    ['31/2/26', 'There is no such date'],
    ['1/1/99', 'Enter today or an earlier date'],
  ]) {
    await office.getByRole('textbox').fill(date);
    await pressDialogButton(office, 'Mark signed');
    await expect(office.getByRole('dialog')).toContainText(expectedMessage);
  }
  await office.getByRole('textbox').fill('5/1/25');
  await pressDialogButton(office, 'Mark signed');
  await expect(findText(office, 'Signed')).toBeVisible();

  const page = await openApp(driver, 'documents');
  await findRow(page, '1 of 1 signed').click();
  await findRow(page, 'Signed on 5 January 2025').click();
  await expectPdfDrawn(page);
});

test('a driver requests deletion, cancels it, requests it again, and staff complete it', async ({
  server,
  openApp,
}) => {
  await driver.uploadFile('/documents', photo, { docType: 'pan' });
  const page = await openApp(driver, 'settings');
  await confirmAction(page, 'Request data deletion');
  await signIn(page, driver.phone, (phone) => server.smsGateway.getLastCode(phone));
  await findButton(page, 'Keep my account').click();
  await openTab(page, 'Settings');
  await confirmAction(page, 'Request data deletion');
  await expect(findButton(page, 'Send code')).toBeVisible();

  const office = await openApp(server.staff);
  await openTab(office, 'Deletions 1');
  await expect(office.getByText(/(29|30) days left/)).toBeVisible();
  await confirmAction(office, 'Complete deletion');
  await expect(findText(office, 'Nothing is waiting')).toBeVisible();
  expect(await server.dumpDatabase()).not.toContain('Driver One');
  expect(await server.listFilePaths()).toEqual([]);
});

test('a photo is saved as the side of its slot, with its rotation', async ({ openApp }) => {
  const page = await openApp(driver, 'document/aadhaar');
  for (const name of ['Front', 'Front', 'Back']) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      findButton(page.getByRole('group', { name }), 'Gallery').click(),
    ]);
    await chooser.setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer: photo });
    if (name === 'Back') {
      await findButton(page, 'Rotate').click();
      await expect(page.getByRole('img', { name: 'Photo of the document' })).toHaveJSProperty(
        'naturalWidth',
        1500,
      );
    }
    await pressDialogButton(page, 'Send');
  }
  await expect
    .poll(async () => (await driver.get('/documents')).body.items.map((item) => item.documentSide))
    .toEqual(['back', 'front', 'front']);
  expect((await sharp(await downloadNewestFile()).metadata()).width).toBe(1500);
});

for (const sizeBytes of [100_000, 1_000_000]) {
  test(`a transparent PNG of ${sizeBytes} bytes arrives on white`, async ({ openApp }) => {
    const png = await sharp({
      create: { width: 2401, height: 601, channels: 4, background: '#00000000' },
    })
      .png()
      .toBuffer();
    const page = await openApp(driver, 'document/pan');
    await chooseFile(page, 'Gallery', 'scan.png', padFile(png, sizeBytes));
    await pressDialogButton(page, 'Send');
    await expect(findText(page, 'Uploaded')).toBeVisible();
    const { channels } = await sharp(await downloadNewestFile()).stats();
    expect(Math.min(...channels.map(({ min }) => min))).toBe(255);
  });
}

test('a PDF with a line break before its header rotates and is sent', async ({ openApp }) => {
  const page = await openApp(driver, 'document/pan');
  await chooseFile(page, 'PDF', 'pan.pdf', Buffer.concat([Buffer.from('\r\n'), pdf]));
  await expectPdfDrawn(page);
  const isLandscape = () =>
    page.getByRole('img', { name: 'Page 1' }).evaluate(({ width, height }) => width > height);
  const wasLandscape = await isLandscape();
  await findButton(page, 'Rotate').click();
  await expect.poll(isLandscape).toBe(!wasLandscape);
  await pressDialogButton(page, 'Send');
  await expect(findText(page, 'Uploaded')).toBeVisible();
});

test('a locked PDF can be sent after a warning', async ({ openApp }) => {
  const page = await openApp(driver, 'document/pan');
  await chooseFile(page, 'PDF', 'pan.pdf', await createSpecimenPdf('PAN', 'DEMO1990'));
  await expect(page.getByText('The office must be able to open this PDF')).toBeVisible();
  await pressDialogButton(page, 'Send');
  await expect(findText(page, 'Uploaded')).toBeVisible();
});

test('Discard says whether an upload is unsent, may have arrived, or has arrived', async ({
  openApp,
}) => {
  const page = await openApp(driver, 'document/pan');
  await findButton(page, 'Gallery').waitFor();
  await page.context().setOffline(true);
  await uploadPhoto(page);
  await findButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText('This has not been sent');
  await page.route('**/documents', (route) => route.abort());
  await page.context().setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('may already have reached the office');
  await page.unroute('**/documents');
  await expect(page.getByRole('dialog')).toContainText('can no longer be discarded');
  expect((await driver.get('/documents')).body.items).toHaveLength(1);
});

test('a running upload can be stopped', async ({ server, openApp }) => {
  const page = await openApp(driver, 'document/pan');
  await chooseFile(page, 'PDF', 'pan.pdf', padFile(pdf, 8_000_000));
  await expectPdfDrawn(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  await pressDialogButton(page, 'Send');
  await expect.poll(server.listFilePaths).toHaveLength(1);
  await confirmAction(page, 'Stop upload');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(server.listFilePaths).toEqual([]);
  expect([(await driver.get('/documents')).body.items, await listStoredFiles(page)]).toEqual([
    [],
    [],
  ]);
});

test('the phone drops a file that staff removed, and the outbox of a deleted account', async ({
  server,
  openApp,
}) => {
  const { body: document } = await driver.uploadFile('/documents', photo, { docType: 'pan' });
  const page = await openApp(driver, 'document/pan');
  await findRow(page, 'Uploaded').click();
  await expectImageShown(page);
  await server.staff.delete(`/documents/${document.id}`);
  await findButton(page, 'Back').click();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);

  await page.context().setOffline(true);
  await uploadPhoto(page);
  await expect(findText(page, 'Queued')).toBeVisible();
  await server.staff.post(`/users/${driver.id}/deletion-request`);
  await server.staff.delete(`/users/${driver.id}`);
  await page.context().setOffline(false);
  await signIn(page, driver.phone, (phone) => server.smsGateway.getLastCode(phone));
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});
