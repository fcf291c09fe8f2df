import type { VoiceRecorder } from '@/services/device/voice-recorder';

const FAKE_RECORDING_URI = 'file:///cache/recording-1.m4a';

export class FakeVoiceRecorder implements VoiceRecorder {
  state: 'empty' | 'recording' | 'recorded' = 'empty';

  async start(): Promise<void> {
    this.state = 'recording';
  }

  getLevel(): number {
    return this.state === 'recording' ? 0.6 : 0;
  }

  async stop(): Promise<string> {
    this.state = 'recorded';
    return FAKE_RECORDING_URI;
  }

  async discard(): Promise<void> {
    this.state = 'empty';
  }
}
