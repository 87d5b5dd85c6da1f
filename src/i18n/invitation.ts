/** The message for a referee. It is in Hindi whatever the sender's language. */
export function formatInvitation(url: string, fleetName?: string | null): string {
  return `नमस्ते! ई-रिक्शा चलाने के लिए मैंने आपका नाम ${fleetName ?? 'ऑफ़िस'} को भेजा है। तिपहिया ऐप खोलें और अपने मोबाइल नंबर से जुड़ें:\n${url}`;
}
