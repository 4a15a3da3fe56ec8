export { useLockPrompts } from "@/hooks/use-lock-prompts";
