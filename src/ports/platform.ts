export type PhonePlatform = 'ios' | 'android';
