import { baseApi as api } from "./baseApi";
export const addTagTypes = ["core", "accounts"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["core"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["accounts"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ HealthResponse;
export type GetHealthApiArg = void;
export type GetAccountApiResponse = /** status 200 OK */ UserResponse;
export type GetAccountApiArg = void;
export type HealthResponse = {
  status: "ok";
};
export type ErrorResponse = {
  code: string;
  fields: {
    [key: string]: string;
  };
  message: string;
};
export type Role = "user" | "moderator";
export type UserResponse = {
  email: string | null;
  id: string;
  phone: string | null;
  role: Role;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetAccountQuery,
  useLazyGetAccountQuery,
} = injectedRtkApi;
