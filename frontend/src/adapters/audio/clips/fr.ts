export default import.meta.glob('../../../../../mobile/assets/audio/raw/phrase_fr_*.mp3', {
  query: '?inline',
  eager: true,
});
