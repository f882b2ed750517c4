// Each term's English spellings, in the singular. Case, spaces and a plural "s" are ignored.

const ALLERGEN_TERMS = {
  peanuts: ['peanut', 'groundnut'],
  nuts: ['nut', 'tree nut'],
  almonds: ['almond'],
  walnuts: ['walnut'],
  hazelnuts: ['hazelnut'],
  cashews: ['cashew', 'cashew nut'],
  milk: ['milk', 'cow milk', 'cow’s milk', 'milk protein', 'dairy', 'dairy product'],
  lactose: ['lactose'],
  eggs: ['egg'],
  fish: ['fish'],
  shellfish: ['shellfish'],
  seafood: ['seafood'],
  shrimp: ['shrimp', 'prawn'],
  crab: ['crab'],
  wheat: ['wheat'],
  gluten: ['gluten'],
  buckwheat: ['buckwheat'],
  soy: ['soy', 'soya', 'soybean', 'soya bean'],
  sesame: ['sesame', 'sesame seed'],
  mustard: ['mustard'],
  celery: ['celery'],
  lupin: ['lupin', 'lupine'],
  sulfites: ['sulfite', 'sulphite'],
  kiwi: ['kiwi', 'kiwi fruit'],
  strawberries: ['strawberry', 'strawberries'],
  latex: ['latex'],
  beeStings: ['bee', 'bee sting', 'bee venom'],
  waspStings: ['wasp', 'wasp sting', 'wasp venom'],
  pollen: ['pollen', 'hay fever'],
  dustMites: ['dust mite', 'house dust mite'],
  cats: ['cat', 'cat hair', 'cat dander'],
  dogs: ['dog', 'dog hair', 'dog dander'],
  contrastDye: ['contrast', 'contrast dye', 'contrast medium', 'contrast media', 'contrast agent'],
};

const MEDICINE_TERMS = {
  iodine: ['iodine'],
  penicillin: ['penicillin', 'penicilin'],
  amoxicillin: ['amoxicillin', 'amoxycillin', 'amoxicilin'],
  cephalosporins: ['cephalosporin'],
  sulfonamides: ['sulfonamide', 'sulphonamide', 'sulfa', 'sulpha', 'sulfa drug', 'sulpha drug'],
  erythromycin: ['erythromycin'],
  tetracycline: ['tetracycline'],
  aspirin: ['aspirin', 'acetylsalicylic acid'],
  ibuprofen: ['ibuprofen', 'advil', 'nurofen'],
  nsaids: ['nsaid'],
  paracetamol: ['paracetamol', 'acetaminophen', 'tylenol'],
  codeine: ['codeine'],
  morphine: ['morphine'],
  lidocaine: ['lidocaine', 'lignocaine'],
  insulin: ['insulin'],
  metformin: ['metformin'],
  warfarin: ['warfarin'],
  levothyroxine: ['levothyroxine'],
};

/** Among allergies, these name the treatment, so they are translated only as medications. */
const RESCUE_MEDICINE_TERMS = {
  salbutamol: ['salbutamol', 'albuterol', 'ventolin'],
  adrenalinePen: [
    'epipen',
    'adrenaline pen',
    'epinephrine pen',
    'adrenaline autoinjector',
    'epinephrine autoinjector',
  ],
};

const SEVERITY_TERMS = {
  anaphylaxis: ['anaphylaxis', 'anaphylactic', 'anaphylactic shock'],
  severe: ['severe', 'severely', 'serious', 'life-threatening'],
};

export type MedicalTerm = keyof (typeof ALLERGEN_TERMS &
  typeof MEDICINE_TERMS &
  typeof RESCUE_MEDICINE_TERMS &
  typeof SEVERITY_TERMS);

export type MedicalField = 'allergies' | 'medications';

export interface MedicalVocabulary {
  terms: Partial<Record<MedicalTerm, string[]>>;
  /** Matches a word that leaves the meaning of a term beside it unchanged. */
  neutralWordPattern: RegExp;
}

export const MEDICAL_VOCABULARIES: Record<MedicalField, MedicalVocabulary> = {
  allergies: {
    terms: { ...ALLERGEN_TERMS, ...MEDICINE_TERMS, ...SEVERITY_TERMS },
    neutralWordPattern:
      /^(?:\d+|i|am|m|have|an?|all|also|to|very|mild|allerg(?:y|ies|ic)|intoleran(?:t|ce)|reactions?|rash|hives|swelling|foods?|drugs?|medicines?|antibiotics?)$/,
  },
  medications: {
    terms: { ...MEDICINE_TERMS, ...RESCUE_MEDICINE_TERMS },
    neutralWordPattern:
      /^(?:x?\d*(?:x|mg|mcg|μg|g|ml|iu|units?)?|i|take|carry|an?|per|at|as|with|every|once|twice|times|day|daily|morning|evening|night|meals|needed|tablets?|pens?|pump|inhaler)$/,
  },
};
