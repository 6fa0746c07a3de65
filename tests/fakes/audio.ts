export const fakePlayer = { seekTo: async () => {}, play: jest.fn() };

export const createAudioPlayer = () => fakePlayer;
export const setAudioModeAsync = async () => {};
