export default {hide: jest.fn(async () => {})};
