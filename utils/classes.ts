/** Joins class names, skipping falsy ones. Where two conflict, the later wins. */
export { twMerge as classes } from "tailwind-merge";
