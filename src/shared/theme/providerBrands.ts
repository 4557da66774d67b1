type ButtonLook = {backgroundColor: string; borderColor: string; ink: string};

type Brand = {
  name: string;
  light: ButtonLook;
  dark: ButtonLook;
  logo: {d: string; fill?: string}[];
};

/** Each company's branding rules fix its logo and its button's colours. */
export const PROVIDER_BRANDS: Record<'apple' | 'google', Brand> = {
  apple: {
    name: 'Apple',
    light: {backgroundColor: '#000000', borderColor: '#000000', ink: '#FFFFFF'},
    dark: {backgroundColor: '#FFFFFF', borderColor: '#FFFFFF', ink: '#000000'},
    logo: [
      {
        d: 'M24.3 13.8c-1.9 0-4.8-2.2-7.9-2.1-4.1 0-7.8 2.4-9.9 6-4.3 7.4-1.1 18.2 3 24.2 2 2.9 4.4 6.2 7.6 6.1 3-.1 4.2-2 7.9-2s4.7 2 7.9 1.9c3.3-.1 5.3-3 7.3-5.9 2.3-3.4 3.3-6.7 3.4-6.8-.1 0-6.4-2.5-6.5-9.7 0-6.1 5-9 5.2-9.1-2.9-4.2-7.2-4.7-8.8-4.8-4-.3-7.3 2.2-9.2 2.2z',
      },
      {
        d: 'M31.1 7.7c1.7-2.1 2.8-4.9 2.5-7.7-2.4.1-5.4 1.6-7.1 3.6-1.6 1.8-2.9 4.7-2.5 7.5 2.6.2 5.4-1.4 7.1-3.4z',
      },
    ],
  },
  google: {
    name: 'Google',
    light: {backgroundColor: '#FFFFFF', borderColor: '#747775', ink: '#1F1F1F'},
    dark: {backgroundColor: '#131314', borderColor: '#8E918F', ink: '#E3E3E3'},
    logo: [
      {fill: '#EA4335', d: 'M40.1 6.2A24 24 0 0 0 2.6 13.2l7.9 6.2a14.2 14.2 0 0 1 22.7-6.3z'},
      {fill: '#FBBC05', d: 'M2.6 13.2a24 24 0 0 0 0 21.6l7.9-6.2a14.2 14.2 0 0 1 0-9.2z'},
      {fill: '#34A853', d: 'M2.6 34.8a24 24 0 0 0 37.3 7.4l-7.7-6a14.3 14.3 0 0 1-21.7-7.6z'},
      {fill: '#4285F4', d: 'M39.9 42.2C45.6 36.9 48 28.5 46.6 20H24v9h12.9a11 11 0 0 1-4.7 7.2z'},
    ],
  },
};
