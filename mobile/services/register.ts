import { registerRoutes } from '@loyalty/domain/api/register';
import { api, query } from './api';

export const registerApi = api.enhanceEndpoints({ addTagTypes: ['Register'] }).injectEndpoints({
  endpoints: (build) => ({
    registerStatus: query(build, registerRoutes.status, { providesTags: ['Register'] }),
  }),
});

export const { useRegisterStatusQuery } = registerApi;
