import {createRequiredContext} from './createRequiredContext';

/** The device and network services that the entry point hands to App. */
export const [ServicesContext, useServices] = createRequiredContext('Services');
