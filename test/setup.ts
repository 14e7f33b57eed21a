beforeEach(() => {
  jest.useFakeTimers();
});
