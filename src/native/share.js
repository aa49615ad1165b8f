import Share from 'react-native-share';

/** Resolves to false if the user closed the sheet. Android reports only that an app was chosen. */
async function openShareSheet(title, content) {
  const {success} = await Share.open({
    ...content,
    title,
    subject: title,
    failOnCancel: false,
  });
  return success;
}

export const share = {
  shareFile: ({uri, type}, {title}) => openShareSheet(title, {url: uri, type}),
  shareText: ({title, message}) => openShareSheet(title, {message}),
};
