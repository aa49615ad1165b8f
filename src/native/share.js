import Share from 'react-native-share';

async function openShareSheet(title, content) {
  await Share.open({...content, title, subject: title, failOnCancel: false});
}

export const share = {
  shareFile: ({uri, type}, {title}) => openShareSheet(title, {url: uri, type}),
  shareText: ({title, message}) => openShareSheet(title, {message}),
};
