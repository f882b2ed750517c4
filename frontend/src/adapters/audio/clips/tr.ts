export default import.meta.glob('../../../../../mobile/assets/audio/raw/phrase_tr_*.mp3', {
  query: '?inline',
  eager: true,
});
