"""The text of a quote's PDF. Finish levels, units and groups are keyed by their values."""

from soglia.core.formatting import Language

REPORT_TEXT: dict[Language, dict[str, str]] = {
    "en": {
        "title": "Renovation quote",
        "footer": (
            "Unit prices: {publisher} price list, {edition} edition. Quantities, fees and"
            " the range are Soglia’s estimates, made without a survey. This is not a "
            "builder’s offer."
        ),
        "scope": (
            "{area} m² gross. Rooms: {rooms}. Bathrooms: {bathrooms}. Kitchen {kitchen}. {finish}."
        ),
        "included": "included",
        "excluded": "left out",
        "exclusions": "Furniture and tax deductions are not included.",
        "total": "Estimated total",
        "low": "Low estimate",
        "high": "High estimate",
        "inclusive": "With VAT and fees",
        "summary": "Summary",
        "fees": "Design, permit and site safety",
        "vat": "VAT {rate} on {amount}",
        "code": "Code",
        "item": "Item",
        "quantity": "Quantity",
        "unit_price": "Unit price",
        "amount": "Amount",
        "subtotal": "Subtotal before VAT",
        "basic": "Basic finish",
        "standard": "Standard finish",
        "premium": "Premium finish",
        "each": "pc",
        "m": "m",
        "m2": "m²",
        "m3": "m³",
        "tonne": "t",
        "painting": "Painting",
        "floors": "Floors",
        "bathrooms": "Bathroom refit",
        "kitchen": "Kitchen refit",
        "wiring": "Wiring",
        "heating": "Heating",
        "windows": "Windows",
        "doors": "Interior doors",
        "layout": "New layout",
        "false_ceilings": "False ceilings",
        "air_conditioning": "Air conditioning",
        "entrance_door": "Armoured door",
        "disposal": "Rubble disposal",
    },
    "it": {
        "title": "Preventivo di ristrutturazione",
        "footer": (
            "Prezzi unitari: prezzario {publisher}, edizione {edition}. Quantità, spese "
            "tecniche e forbice sono stime di Soglia, senza sopralluogo. Non è l’offerta "
            "di un’impresa."
        ),
        "scope": (
            "{area} m² commerciali. Locali: {rooms}. Bagni: {bathrooms}. Cucina "
            "{kitchen}. {finish}."
        ),
        "included": "inclusa",
        "excluded": "esclusa",
        "exclusions": "Arredi e detrazioni fiscali sono esclusi.",
        "total": "Totale stimato",
        "low": "Stima minima",
        "high": "Stima massima",
        "inclusive": "Con IVA e spese tecniche",
        "summary": "Riepilogo",
        "fees": "Progetto, pratica edilizia e sicurezza",
        "vat": "IVA {rate} su {amount}",
        "code": "Codice",
        "item": "Voce",
        "quantity": "Quantità",
        "unit_price": "Prezzo unitario",
        "amount": "Importo",
        "subtotal": "Subtotale, IVA esclusa",
        "basic": "Finiture essenziali",
        "standard": "Finiture standard",
        "premium": "Finiture di pregio",
        "each": "pz",
        "m": "m",
        "m2": "m²",
        "m3": "m³",
        "tonne": "t",
        "painting": "Tinteggiatura",
        "floors": "Pavimenti",
        "bathrooms": "Bagno nuovo",
        "kitchen": "Impianti cucina",
        "wiring": "Elettricità",
        "heating": "Riscaldamento",
        "windows": "Infissi",
        "doors": "Porte interne",
        "layout": "Nuovi tramezzi",
        "false_ceilings": "Controsoffitti",
        "air_conditioning": "Climatizzazione",
        "entrance_door": "Porta blindata",
        "disposal": "Smaltimento",
    },
}
