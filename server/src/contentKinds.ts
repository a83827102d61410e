import type {ContentKind, ContentRecords} from '../../src/model/content';

export type MediaType = 'picture' | 'video' | 'audio' | 'PDF';

export interface KindRules<Field extends string = string> {
  /** Tells a record from the others of its kind, in either language. */
  key: Field;
  /** The text that an English import gives. */
  translated: Field[];
  /** What else an English record may have of its own, such as its PDF. */
  perLanguage?: Field[];
  /** Fields that hold a path in the media folder, or a list of them. */
  media?: Partial<Record<Field, MediaType[]>>;
  /** The picture whose small version is the record's `thumbUrl`. */
  thumbOf?: Field;
  /** Fields that hold an HTTPS address on another host. */
  links?: Field[];
  /** Fields that every record has, but that an editor may leave empty. */
  mayBeEmpty?: Field[];
  /** The app groups records by this field, so it needs one spelling. */
  groupedBy?: Field;
  /** The time that an import fills in where the file gives none. */
  stamp?: {field: Field; when: 'added' | 'changed'};
}

/** The one table of content kinds. Their schemas are in `src/model/content`. */
export const contentKinds: Record<ContentKind, KindRules> = {
  books: {
    key: 'id',
    translated: ['title', 'synopsis'],
    perLanguage: ['coverUrl', 'pdfUrl', 'pages'],
    media: {coverUrl: ['picture'], pdfUrl: ['PDF']},
    thumbOf: 'coverUrl',
    mayBeEmpty: ['synopsis', 'coverUrl'],
  },
  qa: {
    key: 'id',
    translated: ['category', 'question', 'answer'],
    mayBeEmpty: ['category'],
    groupedBy: 'category',
    stamp: {field: 'updatedAt', when: 'changed'},
  },
  glossary: {
    key: 'id',
    translated: ['term', 'meaning', 'mediaDescription'],
    perLanguage: ['mediaUrl'],
    media: {mediaUrl: ['picture', 'video']},
    mayBeEmpty: ['mediaUrl'],
  },
  supplications: {
    key: 'id',
    translated: ['occasion', 'translation', 'title', 'source'],
    perLanguage: ['transliteration'],
    mayBeEmpty: ['transliteration'],
    groupedBy: 'occasion',
  },
  surahs: {
    key: 'number',
    translated: ['meaning'],
    perLanguage: ['nameLatin', 'reciter', 'textCredit', 'translator'],
    media: {audioUrl: ['audio']},
    mayBeEmpty: ['audioUrl'],
  },
  infographics: {
    key: 'id',
    translated: ['title', 'description'],
    perLanguage: ['imageUrl'],
    media: {imageUrl: ['picture']},
    thumbOf: 'imageUrl',
    stamp: {field: 'publishedAt', when: 'added'},
  },
  activities: {
    key: 'id',
    translated: ['title', 'body'],
    perLanguage: ['imageUrls'],
    media: {imageUrls: ['picture']},
    thumbOf: 'imageUrls',
    mayBeEmpty: ['body', 'imageUrls'],
  },
  apps: {
    key: 'id',
    translated: ['name', 'description'],
    perLanguage: ['iconUrl'],
    media: {iconUrl: ['picture']},
    thumbOf: 'iconUrl',
    links: ['storeUrl', 'iosStoreUrl'],
    mayBeEmpty: ['description', 'iconUrl'],
  },
  radio: {key: 'id', translated: ['title'], links: ['streamUrl']},
} satisfies {[K in ContentKind]: KindRules<keyof ContentRecords[K] & string>};

/** Every field of a kind that holds media paths, `thumbUrl` included. */
export function mediaFieldsOf(kind: ContentKind): string[] {
  const {media = {}, thumbOf} = contentKinds[kind];
  return [...Object.keys(media), ...(thumbOf ? ['thumbUrl'] : [])];
}
