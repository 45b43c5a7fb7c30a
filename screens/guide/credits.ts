interface Credit {
  name: string;
  copyright: string;
}

export interface LicenseGroup {
  licenseName: string;
  /** The licence's text, or its standard notice. */
  notice: string;
  credits: Credit[];
}

/** Everything that ships in the app. A test checks the list against package.json. */
export const LICENSE_GROUPS: LicenseGroup[] = [
  {
    licenseName: 'Apache License 2.0',
    notice:
      'Licensed under the Apache License, Version 2.0, at apache.org/licenses/LICENSE-2.0. Distributed on an “as is” basis, without warranties or conditions of any kind. The Basic Pitch model has been converted to another format and cropped; its weights are unchanged.',
    credits: [
      { name: 'Basic Pitch', copyright: '2022 Spotify AB' },
      { name: 'Material Design Icons', copyright: 'Pictogrammers' },
    ],
  },
  {
    licenseName: 'SIL Open Font License 1.1',
    notice:
      'This Font Software is licensed under the SIL Open Font License, Version 1.1, at openfontlicense.org.',
    credits: [
      { name: 'M PLUS Rounded 1c', copyright: 'The M+ FONTS Project Authors' },
    ],
  },
  {
    licenseName: 'MIT License',
    notice:
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the “Software”), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:\n\nThe above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.\n\nThe Software is provided “as is”, without warranty of any kind, express or implied, including but not limited to the warranties of merchantability, fitness for a particular purpose and noninfringement. In no event shall the authors or copyright holders be liable for any claim, damages or other liability, whether in an action of contract, tort or otherwise, arising from, out of or in connection with the Software or the use or other dealings in the Software.',
    credits: [
      { name: 'ONNX Runtime', copyright: 'Microsoft Corporation' },
      {
        name: 'react, react-native, Hermes',
        copyright: 'Meta Platforms, Inc. and affiliates',
      },
      {
        name: '@react-native-async-storage/async-storage',
        copyright: '2025 Krzysztof Borowy',
      },
      {
        name: '@react-native-community/slider',
        copyright: '2019 react-native-community',
      },
      {
        name: '@react-native-vector-icons/material-design-icons',
        copyright: '2015 Joel Arvidsson',
      },
      {
        name: '@react-navigation/native, @react-navigation/native-stack',
        copyright: '2017 React Navigation Contributors',
      },
      {
        name: '@sayem314/react-native-keep-awake',
        copyright: '2015 Kyle Corbitt',
      },
      { name: 'base64-js', copyright: '2014 Jameson Little' },
      { name: 'date-fns', copyright: '2021 Sasha Koss and Lesha Koss' },
      { name: 'fft.js', copyright: '2017 Fedor Indutny' },
      { name: 'react-error-boundary', copyright: '2020 Brian Vaughn' },
      { name: 'react-native-audio-record', copyright: '2018 Atlas Guide' },
      {
        name: 'react-native-bootsplash, react-native-permissions',
        copyright: '2019, 2021 Mathieu Acthernoene',
      },
      {
        name: 'react-native-gesture-handler, react-native-screens',
        copyright: '2016, 2018 Software Mansion',
      },
      {
        name: 'react-native-linear-gradient',
        copyright: '2016 React Native Community',
      },
      { name: 'react-native-safe-area-context', copyright: '2019 Th3rd Wave' },
      { name: 'react-native-svg', copyright: '2015–2016 Horcrux' },
      { name: 'react-native-toast-message', copyright: '2019 Calin Tamas' },
      { name: 'react-native-uuid', copyright: '2016–2021 Eugene Hauptmann' },
      {
        name: 'styled-components',
        copyright: '2016–present Glen Maddern and Maximilian Stoiber',
      },
      { name: 'valibot', copyright: 'Fabian Hiller' },
    ],
  },
];
