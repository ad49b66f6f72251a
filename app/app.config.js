const EMAILED_PATH_PREFIXES = ['/invite/', '/shifts/', '/support/'];

const { protocol, hostname } = new URL(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost');

/** Phones verify a domain's links only over HTTPS, so a build for `npm run dev` claims none. */
const linkHosts = protocol === 'https:' ? [hostname] : [];

/** Adds to app.json what depends on the deployment. docs/phone.md explains the variables. */
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, associatedDomains: linkHosts.map((host) => `applinks:${host}`) },
  android: {
    ...config.android,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: EMAILED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
});
