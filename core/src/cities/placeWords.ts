// Normalized words that decide whether a city's name in free text means the city.

const createWordSet = (text: string): Set<string> => new Set(text.split(/\s+/));

/** After these, a name is that of a street or a business: "Gare de Lyon", "Hotel Berlin". */
export const NAMESAKE_PREFIXES = createWordSet(
  `d de del della des di do da du of the von van rue via viale corso piazza calle carrer avenida av
  avenue plaza praca rua paseo pho duong jalan jl ulica ul hotel hostel cafe restaurant bar casa
  villa pension little new old san santa saint st lake`,
);

/** Likewise before these: "Liverpool Street". */
export const NAMESAKE_SUFFIXES = createWordSet(
  `street st road rd avenue ave boulevard blvd lane ln drive dr way square sq place circus court
  highway hwy strasse str platz gasse weg straat gade gata hotel house inn restaurant cafe bar`,
);

/** Names of cities that more often mean a station, a district, a state or an ordinary thing. */
export const AMBIGUOUS_NAMES = createWordSet(
  `central centro centre center union oriente victoria waterloo stratford richmond kingston
  washington georgia florida california colorado delta marina independence university mission
  paradise enterprise mobile college commonwealth la el san bar`,
);
