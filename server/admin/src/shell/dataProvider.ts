import type { DataProvider, GetListParams, GetListResult, Identifier, RaRecord } from "react-admin";
import { client } from "../api/generated/client.gen.ts";

type Page<Item> = { items: Item[]; total: number; isTotalCapped?: boolean };

type RequestOptions = { query?: Record<string, unknown>; body?: unknown };

async function sendRequest<Body>(
  method: "GET" | "POST" | "PUT" | "DELETE",
  path: string,
  options: RequestOptions = {},
): Promise<Body> {
  const { data } = await client.request({ method, url: `/staff/${path}`, ...options });
  return data as Body;
}

function getRecordPath(resource: string, id: Identifier): string {
  return `${resource}/${encodeURIComponent(id)}`;
}

async function getList<Item extends RaRecord>(
  resource: string,
  { pagination, sort, filter }: GetListParams,
): Promise<GetListResult<Item>> {
  const query = { ...pagination, sort: sort?.field, order: sort?.order.toLowerCase(), ...filter };
  const page = await sendRequest<Page<Item>>("GET", resource, { query });
  return { data: page.items, total: page.total, meta: { isTotalCapped: page.isTotalCapped } };
}

function rejectBulkWrite(resource: string): Promise<never> {
  return Promise.reject(new Error(`The staff API has no bulk writes: resource=${resource}`));
}

export const dataProvider: DataProvider = {
  getList,
  getMany: (resource, { ids }) =>
    getList(resource, {
      pagination: { page: 1, perPage: ids.length },
      filter: { ids: ids.join(",") },
    }),
  getManyReference: (resource, { target, id, filter, ...params }) =>
    getList(resource, { ...params, filter: { ...filter, [target]: id } }),
  getOne: async (resource, { id }) => ({
    data: await sendRequest("GET", getRecordPath(resource, id)),
  }),
  create: async (resource, { data }) => ({
    data: await sendRequest("POST", resource, { body: data }),
  }),
  update: async (resource, { id, data }) => ({
    data: await sendRequest("PUT", getRecordPath(resource, id), { body: data }),
  }),
  delete: async (resource, { id }) => ({
    data: await sendRequest("DELETE", getRecordPath(resource, id)),
  }),
  updateMany: rejectBulkWrite,
  deleteMany: rejectBulkWrite,
};
