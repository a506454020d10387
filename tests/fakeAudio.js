/* global jest */

/** Replaces expo-audio, which patches its native classes on import. Nothing plays or records. */
const player = { id: 'player', play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: () => {} }) };
const recorder = { prepareToRecordAsync: jest.fn(), record: jest.fn(), stop: jest.fn(async () => {}) };

module.exports = {
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: () => player,
  useAudioPlayerStatus: () => ({ id: player.id, isLoaded: false, playing: false, currentTime: 0 }),
  useAudioRecorder: () => recorder,
};
