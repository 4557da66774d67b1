import {z} from 'zod';

export const MAX_IMAGE_BYTES = 12 * 1024 * 1024;

export const uploadedImageSchema = z.object({
  url: z.string().describe("For a product's imageUrls"),
  thumbnailUrl: z.string(),
});
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
