/** The issuing body sets these before a store build. */
export const issuer = {
  name: {
    ms: 'Pihak Berkuasa Hal Ehwal Islam',
    en: 'The Islamic Affairs Authority',
  },
  contentUrl: 'https://content.serambi.example',
};
