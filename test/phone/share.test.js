import {showShareSheet} from 'react-native-share';
import {files} from '~native/files';
import {share} from '~native/share';

test.each(['INV/25-26/0042.pdf', 'GST 18% #2?.pdf', 'शर्मा ट्रेडर्स.pdf'])(
  'hands a file named %s to the share sheet',
  async name => {
    const type = 'application/pdf';
    const file = await files.writeFile({name, type, bytes: Uint8Array.of(1)});
    await share.shareFile(file, {title: 'Invoice'});
    expect(showShareSheet).toHaveBeenCalledWith({
      url: file.uri,
      type,
      title: 'Invoice',
      subject: 'Invoice',
    });
  },
);

test('hands text to the share sheet', async () => {
  await share.shareText({title: 'Reminder', message: '₹2,360.00 is due'});
  expect(showShareSheet).toHaveBeenCalledWith({
    message: '₹2,360.00 is due',
    title: 'Reminder',
    subject: 'Reminder',
  });
});

test('resolves to false when the user cancels', async () => {
  showShareSheet.mockResolvedValueOnce(false);
  await expect(
    share.shareText({title: 'Reminder', message: 'Due'}),
  ).resolves.toBe(false);
});
