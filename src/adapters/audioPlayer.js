export const audioPlayer = {};
