import type { Feature } from '../../core/feature';
import { getProvider } from './get-provider';
import { searchProviders } from './search-providers';
import { setFavorite } from './set-favorite';
import { suggestProviders } from './suggest-providers';

export const browseFeature: Feature = { routes: [searchProviders, getProvider, suggestProviders, setFavorite] };
