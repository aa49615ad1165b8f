export const proposalScreens = [];
