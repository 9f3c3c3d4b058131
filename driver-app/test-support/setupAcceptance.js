import { configure } from '@testing-library/react-native';

import './setup';

configure({ asyncUtilTimeout: 30_000 });
