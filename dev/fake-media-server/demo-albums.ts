import type { ArtworkStyle } from './artwork/artwork-styles';
import type { PaletteName } from './artwork/palettes';

type DemoAlbum = [name: string, artist: string, year: number, genre: string, style: ArtworkStyle, palette: PaletteName];

/** Invented albums, most recently added first. */
export const DEMO_ALBUMS: DemoAlbum[] = [
  ['Night Ferry', 'The Paper Harbors', 2023, 'Indie Rock', 'sunset', 'dusk'],
  ['Soft Machinery', 'Ilse Varga', 2022, 'Electronic', 'tiles', 'primary'],
  ['Blue Hour Sessions', 'Amos Whitlock Quartet', 1961, 'Jazz', 'bars', 'midnight'],
  ['Col·lecció d’hiverns', 'Núria Vallcorba', 2021, 'Folk', 'mountains', 'glacier'],
  ['Honey & Static', 'Odessa Marlowe', 2020, 'Soul', 'ribbons', 'ember'],
  ['夜間飛行', '青葉シグナル', 1984, 'Pop', 'skyline', 'neon'],
  ['Salt Atlas', 'Halvard Øye', 2019, 'Ambient', 'ridges', 'graphite'],
  ['Corazón de azahar', 'Lucía Almenar', 2018, 'Latin', 'petals', 'citrus'],
  ['The Long Meridian', 'Copper Almanac', 1976, 'Rock', 'eclipse', 'ember'],
  ['Greenhouse', 'Juniper Vale', 2023, 'Folk', 'arches', 'olive'],
  ['Afterimage', 'Velour Arcade', 2021, 'Electronic', 'glow', 'neon'],
  ['Corner Store Philosophy', 'Marlo Tenpenny', 2017, 'Hip-Hop', 'halftone', 'poppy'],
  [
    'Symphony No. 3 in E minor, Op. 41 “The Northern Lakes”',
    'Ostrava Valley Philharmonic',
    2009,
    'Classical',
    'mountains',
    'forest',
  ],
  ['ليالي الياسمين', 'ليلى الساحلي', 2016, 'World', 'petals', 'midnight'],
  ['Late Summer Radio, Vol. 2', 'Various Artists', 2022, 'Pop', 'rays', 'mint'],
  ['Dry Country', 'Wren Calloway', 2015, 'Folk', 'dunes', 'desert'],
  ['Lighthouse Keeping', 'The Paper Harbors', 2019, 'Indie Rock', 'ridges', 'harbor'],
  ['Parallel Play', 'Ilse Varga', 2018, 'Electronic', 'rings', 'cobalt'],
  ['Brass Tacks', 'Amos Whitlock Quartet', 1964, 'Jazz', 'tiles', 'brass'],
  ['Sugar Weather', 'Mimi Okonkwo', 2023, 'Pop', 'ribbons', 'blossom'],
  ['אור ראשון', 'נועה ברקאי', 2020, 'World', 'arches', 'desert'],
  ['Slow Orbit', 'Halvard Øye', 2014, 'Ambient', 'eclipse', 'midnight'],
  ['Sunday Best', 'Odessa Marlowe', 2016, 'Soul', 'rays', 'citrus'],
  ['Mar endins', 'Núria Vallcorba', 2017, 'Folk', 'sunset', 'harbor'],
  ['24 Exposures', 'Velour Arcade', 2017, 'Electronic', 'halftone', 'cobalt'],
  ['Kiln', 'Copper Almanac', 1973, 'Rock', 'arches', 'ember'],
  ['El año del cometa', 'Los Faroles del Sur', 2012, 'Latin', 'dunes', 'dusk'],
  ['Uptown Local', 'Marlo Tenpenny', 2021, 'Hip-Hop', 'skyline', 'brass'],
  ['Études for an Empty Room', 'Élodie Marchetti', 2013, 'Classical', 'bars', 'graphite'],
  ['雨のち花', '青葉シグナル', 1987, 'Pop', 'petals', 'blossom'],
  ['Don’t Wait Up', 'AM/FM Ghosts', 2011, 'Indie Rock', 'glow', 'harbor'],
  ['Field Notes', 'Juniper Vale', 2020, 'Folk', 'tiles', 'mint'],
  ['Tangents', 'Noor Haddad Trio', 2019, 'Jazz', 'rings', 'primary'],
  ['Fever Almanac', 'AM/FM Ghosts', 2014, 'Rock', 'bars', 'poppy'],
  ['Live at the Boathouse', 'The Paper Harbors', 2022, 'Indie Rock', 'halftone', 'forest'],
  ['One Night in Lisbon', 'Noor Haddad Trio', 2021, 'Jazz', 'ribbons', 'glacier'],
];

/** The track names of each album, separated by `|`. */
export const DEMO_TRACK_NAMES: Record<string, string> = {
  'Night Ferry': 'Last Boat Out|Harbor Lights|Undertow|Postcards from the Deck|Cold Coffee|Northbound|Wake|Landfall',
  'Soft Machinery': 'Boot Sequence|Felt Gears|Copper Wire Lullaby|Idle Hands|Conveyor|Warm Restart|Standby',
  'Blue Hour Sessions':
    'Five Past Midnight|Blues for Marguerite|Fire Escape|Slow Elevator|Rain Check|Closing Time Waltz',
  'Col·lecció d’hiverns': 'Primera neu|Cançó del refugi|Il·lusions de gener|El camí de l’obaga|Foc a terra|Desglaç',
  'Honey & Static':
    'Call Me When It Rains|Honey & Static|Good Trouble|Low Flame|Borrowed Coat|Stay for Supper|Amen, Anyway',
  夜間飛行: '夜間飛行|真夜中の交差点|ネオンの雨|首都高ブルー|さよならテレフォン|始発まで',
  'Salt Atlas': 'Tidal Flat|Brine|Sixty Degrees North|Fog Signal|Skerry|Slack Water',
  'Corazón de azahar':
    'Azahar|La niña del balcón|¿Quién te espera?|Limón y sal marina|Mañana será|Bolero del patio|Adiós, Triana',
  'The Long Meridian':
    'Departure|Iron Compass|The Cartographer|Doldrums|Equator|Southern Cross|Mutiny|Ice Blink|Dead Reckoning|Home Port',
  Greenhouse: 'Seedling|Glass Roof|Tomato Vine|What the Bees Know|Late Frost|Perennial|Watering Can',
  Afterimage: 'Phosphor|Night Drive Home|Afterimage|Chrome Heart|Lens Flare|Tracking Error|Fade to Violet',
  'Corner Store Philosophy': 'Open Sign|Exact Change|Stoop Talk|Rent Day|Grandma’s Radio|Loose Ends|Shutters Down',
  'Symphony No. 3 in E minor, Op. 41 “The Northern Lakes”':
    'I. Adagio misterioso – Allegro ma non troppo|II. Andante cantabile, con alcuna licenza|III. Scherzo. Molto vivace – Trio. Poco meno mosso|IV. Finale. Allegro con fuoco – Maestoso',
  'ليالي الياسمين': 'ليالي الياسمين|على شاطئ البحر|قمر المدينة|رسالة قديمة|طريق العودة',
  'Late Summer Radio, Vol. 2': 'Pool Lights|Convertible|Verano sin fin|Heat Lightning|Porch Song|September Already',
  'Dry Country': 'Mile Marker 9|Dust on the Dashboard|Arroyo|Motel Bible|Coyote Hour|Pray for Rain',
  'Lighthouse Keeping':
    'Spiral Stairs|Keeper’s Log|Small Craft Warning|Gulls|Every Twelve Seconds|Relief Boat|Lamp Oil',
  'Parallel Play': 'Two Clocks|Phase|Hopscotch|Mirror Stage|Round Robin|Unison',
  'Brass Tacks': 'Down to It|Whitlock’s Walk|Tin Ceiling|Ballad for a Tuesday|Short Fuse',
  'Sugar Weather':
    'Cherry Soda|Text Me First|Sugar Weather|Roller Rink|Overthinking|Glitter in the Carpet|3 A.M. Cereal',
  'אור ראשון': 'אור ראשון|רוח מהמדבר|שיר לדרך|בין הערביים|הביתה',
  'Slow Orbit': 'Perigee|Dark Side Relay|Weightless Sleep|Earthshine|Apogee',
  'Sunday Best': 'Pressed and Ready|Front Pew|Mama Said Wait|Peach Cobbler|Long Way Round|Evening Service',
  'Mar endins': 'Tramuntana|La barca de l’avi|Sal a la pell|Havanera petita|Far de ponent|Tornar a port',
  '24 Exposures': '35mm|Darkroom|Double Exposure|Red Eye|Contact Sheet|Light Leak',
  Kiln: 'Stoke the Fire|Clay Feet|Thousand Degrees|Cracked Glaze|Ash Wednesday Boogie|Cooling',
  'El año del cometa':
    'Cumbia del cometa|Señales de humo|La última estación|Pájaro nocturno|¡Ay, qué noche!|Polvo de estrellas',
  'Uptown Local': 'Turnstile|Stand Clear|Express Dreams|Transfer|Third Rail|End of the Line',
  'Études for an Empty Room':
    'No. 1, Lent et calme|No. 2, Comme une berceuse|No. 3, Animé|No. 4, Très doux|No. 5, Presque rien',
  雨のち花: '紫陽花通り|傘の中|春一番|花曇り|虹を待つ',
  'Don’t Wait Up': 'Key Under the Mat|Don’t Wait Up|Dial Tone|Parking Lot Stars|Curfew|Static Cling',
  'Field Notes': 'Heron|Pressed Flowers|Stone Wall|Creek Bed|Migration|Margin Sketch',
  Tangents: 'Point of Contact|Seven Against Four|Cardamom|Oblique|Full Circle',
  'Fever Almanac': 'Hundred and Three|Cold Sweat Summer|Bad Medicine Cabinet|Delirium|The Break',
  'Live at the Boathouse': 'Last Boat Out (Live)|Gulls (Live)|Undertow (Live)|Every Twelve Seconds (Live)',
  'One Night in Lisbon': 'Alfama Steps|Cardamom (Live)|Tram 28|Encore',
};
