export function createSsoStores(getTable) {
  const links = getTable('ssoLinks');
  const tokens = getTable('usedIdTokens');

  return {
    sso: {
      findLink: ({issuer, subject}) => links.find({issuer, subject}),
      saveLink: ({issuer, subject, userId}) =>
        links.replace({issuer, subject}, {issuer, subject, userId}),
      claimToken({tokenHash, expiresAt}) {
        const isUnused = !tokens.find({tokenHash});
        tokens.replace({tokenHash}, {tokenHash, expiresAt});
        return isUnused;
      },
      removeTokensExpiredBefore: instant =>
        tokens.remove(token => token.expiresAt < instant),
    },
  };
}
