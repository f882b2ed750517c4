export default import.meta.glob('../../../../../mobile/assets/audio/raw/phrase_it_*.mp3', {
  query: '?inline',
  eager: true,
});
