export default import.meta.glob('../../../../../mobile/assets/audio/raw/phrase_nl_*.mp3', {
  query: '?inline',
  eager: true,
});
