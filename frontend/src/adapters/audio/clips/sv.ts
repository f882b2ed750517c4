export default import.meta.glob('../../../../../mobile/assets/audio/raw/phrase_sv_*.mp3', {
  query: '?inline',
  eager: true,
});
