/** Folded words that structure a sentence. A word with several meanings is its own concept. */
export const FUNCTION_WORDS = {
  from: 'from von vom desde dal dalle vanaf depuis partir',
  to: 'to nach vers naar hacia verso',
  until: 'until till through bis jusqu hasta fino ate tot t/m',
  before: 'before prior vor avant antes entro prima',
  after: 'after apres despues dopo apos',
  at: 'at bei beim chez presso bij um om alle',
  on: 'on am op',
  in: 'in im dans em nel na',
  for: 'for fur pour para per voor por',
  with: 'with mit avec con com met',
  by: 'by par durch',
  of: 'of di della dell do dos des',
  and: 'and und et y e',
  copula:
    'is are has have been ist sind wurde est sont ete esta ha sido stata stato foi zijn werd re',
  possessive:
    'your ihre ihr ihren ihrer deine dein votre vos ta tu su tua tuo sua suo seu uw je jouw',
  article:
    'the der die das dem den le la les l el los il lo gli o os het een ein eine einen un une una uma',
  a: 'a',
  ab: 'ab',
  an: 'an',
  al: 'al au all ao zum zur',
  as: 'as las',
  de: 'de d du del da van',
  en: 'en',
  no: 'no n',
  zone: 'utc gmt cet cest bst edt cst cdt pst pdt mdt local ortszeit locale lokale',
  heading: `detail details information info informationen informations informacion informazioni informacoes informatie summary overview status type view manage modify change changes edit print download add click link online app website email important note notes please here below above more now directions map rules restrictions policies amenities additional contents description quantity calendar instructions request requests included free standard ubersicht hinweis* anzeigen verwalten andern bitte hier recapitulatif voir gerer modifier veuillez ici detalles datos resumen ver gestionar aqui estado dettagli riepilogo gestisci visualizza qui detalhes dados resumo gerir gegevens overzicht bekijk wijzig* successful complete completed received ready reminder update updated upcoming incl inkl including inklusive incluido incluso inclus inclusief scheduled estimated direct direkt direto directo diretto window aisle`,
  prose: `you we us our i my me it its this that these they their will would can cannot may must should need if or not be any also only just but so than then there what how who which about into out up use keep make get see find present bring wish enjoy hope look wir sie uns ihnen unser* ich es wird werden konnen kann nicht oder wenn auch nur noch zu auf aus dass sich haben nous vous notre nos ce cette que ne pas ou si sur etre avez pouvez sera nuestro nuestra usted puede puedes te se este ya muy vi ti ci che non nostro nostra puoi sono voce nosso nossa pode nao wij u ons onze kun kunt niet dit dat deze wordt ook aan hereby hiermit hierbij gerne`,
};
